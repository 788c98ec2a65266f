import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/context/SchemeContext';
import { qrPath } from '@/rules/sharing/sheet/drawings';

const SIDE = 232;
/** The white margin that scanners need, in squares. */
const QUIET_ZONE = 4;

/** Dark on white in both themes, since not every camera reads the reverse. */
export function LinkCode({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { night } = usePalette();
  const { path, size } = useMemo(() => qrPath(url), [url]);
  const whole = size + 2 * QUIET_ZONE;

  return (
    <View
      accessible
      role="img"
      aria-label={t('link.code')}
      className="rounded bg-white"
    >
      <Svg
        width={SIDE}
        height={SIDE}
        viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${whole} ${whole}`}
      >
        <Path d={path} fill={night} />
      </Svg>
    </View>
  );
}
