import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  useNavigation,
  useRoute,
  type LinkingOptions,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { STACK_ROUTES, TAB_ROUTES, type ParamsOf, type RouteName } from './routes';

export const navigator = createNavigationContainerRef<ParamListBase>();

const pathsOf = (routes: Record<string, { path: string }>): Record<string, string> =>
  mapValues(routes, ({ path }) => path);

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['corporatecar://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) } as object, ...pathsOf(STACK_ROUTES) },
  },
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/\?setupCode=.*/, ''), config),
};

type Target<Name extends RouteName> =
  object extends ParamsOf<Name> ? [name: Name, params?: ParamsOf<Name>] : [name: Name, params: ParamsOf<Name>];

export function go<Name extends RouteName>(...[name, params]: Target<Name>): void {
  navigator.dispatch(
    name in TAB_ROUTES
      ? CommonActions.navigate('Tabs', { screen: name, params: params ?? {} }, { pop: true })
      : StackActions.push(name, params),
  );
}

/** In the current screen's place, as after a form that made the record. */
export const goOnTo = <Name extends RouteName>(...[name, params]: Target<Name>): void =>
  navigator.dispatch(StackActions.replace(name, params));

export const goBack = (): void => navigator.goBack();

export function openPath(refPath: string): void {
  const state = getStateFromPath(`/app${refPath}`, linking.config);
  const route = state && findFocusedRoute(state);
  if (route) go(route.name as 'Home', route.params);
}

export function useParams<Name extends RouteName>(
  _screen: Name,
): [ParamsOf<Name>, (changes: Partial<ParamsOf<Name>>) => void] {
  return [(useRoute().params ?? {}) as ParamsOf<Name>, useNavigation<NavigationProp<ParamListBase>>().setParams];
}
