import type { DiveFacts } from '@sumbi/core/posts/diveFacts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ProfileLine } from './ProfileLine';
import { useDiveFactItems } from './useDiveFactItems';

function FactList({ facts }: { facts: DiveFacts }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {useDiveFactItems(facts).map(({ name, icon, label, accessibilityLabel }) => {
        const depthsM = name === 'profileDepthsM' && facts.profileDepthsM;
        return (
          <View
            key={name}
            accessible
            role="img"
            aria-label={accessibilityLabel}
            className={depthsM ? 'mt-1.5 w-full' : 'max-w-full'}
          >
            {depthsM ? (
              <ProfileLine depthsM={depthsM} />
            ) : (
              <Badge tone="accent" icon={icon} label={label} />
            )}
          </View>
        );
      })}
    </View>
  );
}

/** The shared facts of a dive, with its profile line below them. */
export function DiveFactChips({ facts }: { facts: DiveFacts | null }): ReactElement | null {
  return facts && <FactList facts={facts} />;
}
