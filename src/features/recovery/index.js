export {default as RecoveryScreen} from './RecoveryScreen.js';
export {default as StorageAlerts} from './StorageAlerts.js';
