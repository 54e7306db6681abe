import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { playSelectionHaptic } from '../../../services/haptics';
import { showErrorToast } from '../../../services/toast';
import { useCurrentUser } from '../../../stores/sessionStore';
import { runAsMember } from '../../../stores/signInIntentStore';
import { useWishListIds } from '../placeStore';
import { editPersonalPlaces } from '../sync/syncTasks';

interface WishListButtonProps {
  siteId: string;
  /** Lets a sheet close before a guest is sent to Sign-in. */
  onBeforeSignIn?(): void;
}

export function WishListButton({ siteId, onBeforeSignIn }: WishListButtonProps): ReactElement {
  const { t } = useTranslation('places');
  const isGuest = useCurrentUser() === null;
  const isListed = useWishListIds().includes(siteId);

  function toggleWishList(): void {
    if (isGuest) onBeforeSignIn?.();
    runAsMember(() => {
      playSelectionHaptic();
      editPersonalPlaces({ type: isListed ? 'removeFromWishList' : 'addToWishList', siteId }).catch(
        showErrorToast,
      );
    });
  }

  return (
    <IconButton
      variant="outlined"
      icon={isListed ? 'heart' : 'heart-outline'}
      color={isListed ? 'danger' : 'title'}
      label={t(isListed ? 'site.removeFromWishList' : 'site.addToWishList')}
      onPress={toggleWishList}
    />
  );
}
