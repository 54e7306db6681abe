import { router, type Href } from 'expo-router';
import { routes } from '../config/routes';

/** Goes back, or to `fallback` when the screen was opened by a link. */
export function goBack(fallback: Href = routes.home): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens a menu tab and closes the screens above the tabs. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
