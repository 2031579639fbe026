import {useIsHydrated} from '../store/useIsHydrated.js';

/** Mounts its children once every record is loaded. Whatever writes to the store needs it. */
const HydrationGate = ({children}) => (useIsHydrated() ? children : null);

export default HydrationGate;
