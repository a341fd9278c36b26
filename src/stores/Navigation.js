import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {getRoot, types} from 'mobx-state-tree';

// Opens and closes the modal screens above the workspace.
const Navigation = types
  .model('Navigation', {
    currentScreenName: types.maybeNull(types.string),
  })
  .volatile(() => ({containerRef: createNavigationContainerRef()}))
  .actions(self => {
    const getRoutes = () =>
      self.containerRef.isReady()
        ? self.containerRef.getRootState().routes
        : [];

    return {
      // Unlike currentScreenName, it is current directly after openScreen.
      hasModalScreen: () => getRoutes().length > 1,

      updateCurrentScreen() {
        self.currentScreenName = getRoutes().at(-1)?.name ?? null;
      },

      // A native screen cannot change its presentation, so the layout at the
      // moment of opening decides it.
      openScreen(name, params) {
        const {editor, layout} = getRoot(self);
        editor.blurEditor();
        self.containerRef.navigate(name, {
          ...params,
          isFormSheet: layout.isTablet,
        });
      },

      // Also closes the screens above it. Does nothing when it is not open.
      closeScreen(name) {
        const routes = getRoutes();
        const routeIndex = routes.findIndex(route => route.name === name);
        if (routeIndex > 0) {
          self.containerRef.dispatch(
            StackActions.pop(routes.length - routeIndex),
          );
        }
      },
    };
  });

export default Navigation;
