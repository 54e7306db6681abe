import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '../../config/routes';
import { usePreference } from '../../stores/preferenceStore';

/** Home is the first slot of the member's menu. */
export default function HomeRedirect(): ReactElement {
  const [firstFeature = 'feed'] = usePreference('menuOrder');
  return <Redirect href={routes[firstFeature]} />;
}
