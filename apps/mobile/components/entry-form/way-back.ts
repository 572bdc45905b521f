import { router, useNavigation } from 'expo-router';

/**
 * Closes a saved form, and the entry's own screen under it, so that the list it was begun on shows as it was
 * left. A new entry begun outside its fund, and a form opened by a link, lead to the fund.
 */
export function useWayBack(isNew: boolean): (fundId: string) => void {
  const navigation = useNavigation();
  return (fundId) => {
    const routes = navigation.getState()?.routes ?? [];
    const listAt = routes.findLastIndex(({ name }) => !name.includes('entry/'));
    const { name = '', params = {} } = routes[listAt] ?? {};
    const isInFund = name.startsWith('fund/') && 'id' in params && params.id === fundId;
    const isLinked = listAt < 0 || (routes.length === 2 && !isInFund);
    if (isLinked || (isNew && !isInFund)) router.dismissTo(`/fund/${fundId}`);
    else router.dismiss(routes.length - 1 - listAt);
  };
}
