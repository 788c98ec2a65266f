import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

/** Opens the Catalog on every pose. The tab keeps its search until `showAll` changes. */
export function browseCatalog(): void {
  router.dismissTo({ pathname: '/catalog', params: { showAll: randomUUID() } });
}
