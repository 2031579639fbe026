import EmptyState from '../../components/EmptyState.js';
import {useAnnouncement} from '../../components/useAnnouncement.js';

const OffersUnavailable = ({isOffline, onRetry}) => {
  const stateProps = isOffline
    ? {
        icon: 'wifi-off',
        title: 'You’re offline',
        message:
          'Connect to the internet to see the plans. If you already have one, we’ll unlock it then.',
      }
    : {
        icon: 'store',
        color: 'coral',
        title: 'The plans didn’t load',
        message:
          'We can’t reach the store. Check that you’re signed in to it, then try again.',
        actionLabel: 'Try again',
        onAction: onRetry,
      };
  useAnnouncement(stateProps.title);
  return <EmptyState {...stateProps} />;
};

export default OffersUnavailable;
