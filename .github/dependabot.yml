version: 2
updates:
  # One lockfile covers the app and its workspaces.
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    groups:
      minor-and-patch:
        update-types: [minor, patch]
    ignore:
      # The Expo SDK fixes these versions. Move them together, with `npx expo install --fix`.
      - dependency-name: expo
      - dependency-name: expo-*
      - dependency-name: '*-expo'
      - dependency-name: '@expo/*'
      - dependency-name: '@react-native-async-storage/async-storage'
      - dependency-name: '@react-native-community/netinfo'
      - dependency-name: '@shopify/flash-list'
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-native
      - dependency-name: react-native-gesture-handler
      - dependency-name: react-native-reanimated
      - dependency-name: react-native-safe-area-context
      - dependency-name: react-native-screens
      - dependency-name: react-native-svg
      - dependency-name: react-native-web
      - dependency-name: react-native-worklets
      - dependency-name: react-test-renderer
      # Expo's presets fix the major version of these.
      - dependency-name: '@babel/*'
        update-types: ['version-update:semver-major']
      - dependency-name: jest
        update-types: ['version-update:semver-major']
