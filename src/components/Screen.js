import ScreenBody from './ScreenBody.js';
import ScreenFrame from './ScreenFrame.js';

/** A scrolling screen. A screen with its own list uses ScreenFrame instead. */
const Screen = ({header, background, ...bodyProps}) => (
  <ScreenFrame header={header} background={background}>
    <ScreenBody {...bodyProps} />
  </ScreenFrame>
);

export default Screen;
