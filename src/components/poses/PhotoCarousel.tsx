import { router, useIsFocused } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { usePoseName } from '@/hooks/poses/usePoses';
import { usePoseView } from '@/hooks/poses/usePoseView';
import { useOneTap } from '@/hooks/useOneTap';
import type { Pose } from '@/rules/schemas/pose';
import { Picture } from '../Picture';
import { ContactMarkers } from './ContactMarkers';
import { Mirror } from './Mirror';
import { PageDots } from './PageDots';

interface PhotoCarouselProps {
  pose: Pose;
  width: number;
  height: number;
}

/** The photos to swipe through, with the contacts on the first. A tap opens them full screen. */
export function PhotoCarousel({
  pose,
  width,
  height,
}: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const name = usePoseName(pose);
  const isFocused = useIsFocused();
  const [{ page, mirrored }, changeView] = usePoseView(pose.id);
  const [aspect, setAspect] = useState<number>();
  const open = useOneTap(() => router.navigate(`/pose/${pose.id}/photos`));
  const total = pose.photo_keys.length;

  const list = useRef<ScrollView>(null);
  const showPage = (): void =>
    list.current?.scrollTo({ x: page * width, animated: false });
  const catchUp = useEffectEvent(showPage);
  useEffect(() => catchUp(), [isFocused]);

  function turnTo(next: number): void {
    // Out of focus, it is the full screen that turns the pages.
    if (isFocused && next !== page) changeView({ page: next });
  }

  return (
    <>
      <ScrollView
        ref={list}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={showPage}
        onScroll={({ nativeEvent }) =>
          turnTo(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pose.photo_keys.map((key, index) => (
          <Pressable
            key={key}
            role="button"
            aria-label={t('pose.photoOf', { name, number: index + 1, total })}
            onPress={open}
            style={{ width, height }}
          >
            <Mirror on={mirrored}>
              <Picture
                mediaKey={key}
                fallbackKey={pose.thumb_key}
                onDrawn={index === 0 ? setAspect : undefined}
              />
            </Mirror>
            {index === 0 && aspect !== undefined && (
              <ContactMarkers
                contacts={pose.contacts}
                stage={{ width, height, aspect, mirrored }}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <PageDots count={total} current={page} className="right-4 top-4" />
    </>
  );
}
