import { Dimensions, useColorScheme } from 'react-native';

export function setScreen({ width = 360, height = 740, fontScale = 1 } = {}) {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
}

export function setColorScheme(scheme = 'light') {
  useColorScheme.mockReturnValue(scheme);
}
