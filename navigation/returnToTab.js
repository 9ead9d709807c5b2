/** Closes every screen above the tabs, and shows `tab`. */
export function returnToTab(navigation, tab, params) {
  navigation.popTo('Tabs', { screen: tab, params });
}
