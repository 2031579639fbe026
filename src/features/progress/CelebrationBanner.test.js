import {render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import CelebrationBanner from './CelebrationBanner.js';

beforeEach(() => jest.useFakeTimers());

test.each([20, 59])('the banner starts below a top inset of %i pt', top => {
  render(
    <SafeAreaInsetsContext value={{top, right: 0, bottom: 0, left: 0}}>
      <CelebrationBanner celebration={{key: '2027-03-01'}} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.root).toHaveStyle({top});
});
