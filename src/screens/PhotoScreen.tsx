import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { Header } from '@/components/Header';
import { Picture } from '@/components/Picture';
import { Mirror, MirrorButton } from '@/components/poses/Mirror';
import { PageDots } from '@/components/poses/PageDots';
import { PoseGone } from '@/components/poses/PoseGone';
import { Screen } from '@/components/Screen';
import { Themed } from '@/components/Themed';
import { usePose, usePoseName } from '@/hooks/poses/usePoses';
import { usePoseView } from '@/hooks/poses/usePoseView';
import { POSE_ASPECT } from '@/theme';

/** A pose's photos on the whole screen, to pinch and double-tap. */
export default function PhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pose = usePose(id);
  const name = usePoseName(pose);
  const { width } = useWindowDimensions();
  const [{ page, mirrored }, changeView] = usePoseView(id);
  const [first] = useState(page);
  if (!pose) return <PoseGone />;
  const keys = pose.photo_keys;

  return (
    <Themed scheme="dark" className="flex-1">
      <Screen onStage>
        <View className="flex-1 bg-stage">
          <Header exit="close" title={name}>
            <MirrorButton poseId={id} />
          </Header>
          <Gallery
            data={keys}
            initialIndex={first}
            maxScale={4}
            onIndexChange={(next) => changeView({ page: next })}
            renderItem={(key, index) => (
              <View style={{ width, aspectRatio: POSE_ASPECT }}>
                <Mirror on={mirrored}>
                  <Picture
                    mediaKey={key}
                    fallbackKey={pose.thumb_key}
                    description={t('pose.photoOf', {
                      name,
                      number: index + 1,
                      total: keys.length,
                    })}
                  />
                </Mirror>
              </View>
            )}
          />
          <PageDots
            count={keys.length}
            current={page}
            className="bottom-4 self-center"
          />
        </View>
      </Screen>
    </Themed>
  );
}
