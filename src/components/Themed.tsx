import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SchemeContext } from '@/context/SchemeContext';
import { paletteVariables, type Scheme } from '@/theme';

const VARIABLES = {
  light: vars(paletteVariables('light')),
  dark: vars(paletteVariables('dark')),
};

interface ThemedProps {
  scheme: Scheme;
  className?: string;
  children: ReactNode;
}

/** Gives all inside it one scheme's colours. Whatever lies on a pose picture is always dark. */
export function Themed({
  scheme,
  className,
  children,
}: ThemedProps): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className={className}>
        {children}
      </View>
    </SchemeContext>
  );
}
