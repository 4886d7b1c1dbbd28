import { View } from 'react-native';
import iconPaths from './iconPaths.json';
import { type ColorName, useColors } from './theme';
import { useUiPrimitives } from './useUiPrimitives';

/** iconPaths.json holds outlines from Lucide (ISC licence) under their Lucide names. */
export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, color = 'text', size = 24 }: IconProps) {
  const { VectorGraphic } = useUiPrimitives();
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <VectorGraphic
        width={size}
        height={size}
        viewBox="0 0 24 24"
        pathData={iconPaths[name]}
        strokeColor={colors[color]}
        strokeWidth={1.75}
      />
    </View>
  );
}
