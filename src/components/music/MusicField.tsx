import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMusicLink } from '@/rules/music';
import { NO_MUSIC, withLink, startingAt, type Music } from '@/rules/music/song';
import { offerUndo } from '@/session/toast';
import { LinkField } from './LinkField';
import { MusicCard } from './MusicCard';

interface MusicFieldProps {
  music: Music;
  onChange: (change: Partial<Music>) => void;
  /** How often Save has been tapped. */
  triedToSave: number;
}

/** A flow's music in the editor: a field until it holds an accepted link, and then a card. */
export function MusicField({
  music,
  onChange,
  triedToSave,
}: MusicFieldProps): ReactElement {
  const { t } = useTranslation();
  // "youtu.be" is accepted already, and must not turn into a card under the typing finger.
  const [isWriting, setIsWriting] = useState(false);
  // The music being replaced. It stays the flow's while the field is empty.
  const [old, setOld] = useState<Music>();
  const link = parseMusicLink(music.music_url ?? '');

  // Undo writes to the draft, which ends with the editor.
  const withdrawUndo = useRef<() => void>(undefined);
  useEffect(() => () => withdrawUndo.current?.(), []);

  function write(text: string): void {
    setIsWriting(text !== '');
    onChange(old && text === '' ? old : withLink(old ?? NO_MUSIC, text));
  }

  function finish(text: string): void {
    const accepted = parseMusicLink(text);
    write(accepted?.url ?? text.trim());
    if (accepted) showCard();
  }

  function showCard(): void {
    setIsWriting(false);
    setOld(undefined);
  }

  function keepOld(): void {
    write('');
    showCard();
  }

  function remove(): void {
    onChange(NO_MUSIC);
    withdrawUndo.current = offerUndo(t('music.removed'), () => onChange(music));
  }

  if (link && !isWriting && !old)
    return (
      <MusicCard
        // What is half typed goes with its song, if another phone replaces that.
        key={startingAt(link, 0)}
        music={music}
        link={link}
        onChange={onChange}
        onReplace={() => setOld(music)}
        onRemove={remove}
      />
    );
  return (
    <LinkField
      text={old && !isWriting ? '' : (music.music_url ?? '')}
      triedToSave={triedToSave}
      onWrite={write}
      onFinish={finish}
      onKeepOld={old && keepOld}
    />
  );
}
