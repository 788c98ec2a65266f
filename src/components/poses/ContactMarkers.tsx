import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { usePalette } from '@/context/SchemeContext';
import { BADGE_SIZE, placeMarkers, type Stage } from '@/rules/contacts';
import type { Contact } from '@/rules/schemas/pose';
import { Text } from '../Text';

interface ContactMarkersProps {
  contacts: Contact[];
  stage: Stage;
}

/** A dot on each contact, with a line to its number. Screen readers get "Held by" instead. */
export function ContactMarkers({
  contacts,
  stage,
}: ContactMarkersProps): ReactElement {
  const { ink, night } = usePalette();
  const markers = placeMarkers(contacts, stage);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={stage.width} height={stage.height}>
        {markers.map(({ dot, badge }, index) => (
          <Fragment key={index}>
            <Line
              x1={dot.x}
              y1={dot.y}
              x2={badge.x}
              y2={badge.y}
              stroke={ink}
              strokeWidth={1.5}
            />
            <Circle cx={dot.x} cy={dot.y} r={3} fill={ink} stroke={night} />
          </Fragment>
        ))}
      </Svg>
      {markers.map(({ number, badge }, index) => (
        <View
          key={index}
          className="absolute items-center justify-center border border-night bg-ink"
          style={{
            left: badge.x - BADGE_SIZE / 2,
            top: badge.y - BADGE_SIZE / 2,
            width: BADGE_SIZE,
            height: BADGE_SIZE,
            borderRadius: BADGE_SIZE / 2,
          }}
        >
          <Text variant="tag" tone="night" allowFontScaling={false}>
            {number}
          </Text>
        </View>
      ))}
    </View>
  );
}
