import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { Header } from '@/components/Header';
import { Picture } from '@/components/Picture';
import { PageDots } from '@/components/poses/PageDots';
import { PoseGone } from '@/components/poses/PoseGone';
import { Screen } from '@/components/Screen';
import { Themed } from '@/components/Themed';
import { usePose, usePoseName } from '@/hooks/poses/usePoses';
import { POSE_ASPECT } from '@/theme';

/** A pose's photos on the whole screen, to pinch and double-tap. */
export default function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; first?: string }>();
  const first = Number(params.first) || 0;
  const pose = usePose(params.id);
  const name = usePoseName(pose);
  const { width } = useWindowDimensions();
  const [page, setPage] = useState(first);
  if (!pose) return <PoseGone />;
  const keys = pose.photo_keys;

  return (
    <Themed scheme="dark" className="flex-1">
      <Screen onStage>
        <View className="flex-1 bg-stage">
          <Header exit="close" title={name} />
          <Gallery
            data={keys}
            initialIndex={first}
            maxScale={4}
            onIndexChange={setPage}
            renderItem={(key, index) => (
              <View style={{ width, aspectRatio: POSE_ASPECT }}>
                <Picture
                  mediaKey={key}
                  fallbackKey={pose.thumb_key}
                  description={t('pose.photoOf', {
                    name,
                    number: index + 1,
                    total: keys.length,
                  })}
                />
              </View>
            )}
          />
          <PageDots count={keys.length} current={page} />
        </View>
      </Screen>
    </Themed>
  );
}
