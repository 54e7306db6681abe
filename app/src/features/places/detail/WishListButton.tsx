import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { playSelectionHaptic } from '../../../services/haptics';
import { showErrorToast } from '../../../services/toast';
import { runAsMember } from '../../../stores/signInIntentStore';
import { useWishListIds } from '../placeStore';
import { editPersonalPlaces } from '../sync/syncTasks';

export function WishListButton({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation('places');
  const isListed = useWishListIds().includes(siteId);

  function toggleWishList(): void {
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
