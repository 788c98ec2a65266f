import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { poseName } from '@/rules/catalog';
import type { FlowContent } from '@/rules/schemas/flow';
import type { Pose } from '@/rules/schemas/pose';
import { flowSheet, type SheetPose } from '@/rules/sharing/sheet';
import type { Paper } from '@/rules/sharing/sheet/styles';
import { fileNameOf } from '@/rules/sharing/printing';
import { showToast } from '@/session/toast';
import colors from '@/theme/colors.json';
import { FONTS } from '@/theme/fonts';
import { useLanguage } from '../useLanguage';

const PICTURE_WAIT_MS = 8000;

export interface PrintedFlow {
  flow: FlowContent;
  ownerName: string;
  /** The flow's link. Only its owner's print has one. */
  qrUrl?: string | null;
}

type Output = 'print' | 'savePdf';

interface Printing {
  start: (output: Output) => void;
  /** The one that is under way. */
  busy: Output | undefined;
}

/** Needs no connection: the pictures and fonts are those on the phone. */
export function usePrint(printed: PrintedFlow, paper: Paper): Printing {
  const { t } = useTranslation();
  const { printer, pictures } = useServices();
  const { api, shown } = useAccount();
  const language = useLanguage();

  async function sheetPose(pose: Pose): Promise<[string, SheetPose]> {
    const key = pose.thumb_key;
    // A new install may not have got to it yet.
    if (!pictures.uriOf(key) && onlineManager.isOnline())
      await pictures.download(
        { key, isPublic: true },
        api.media(key),
        AbortSignal.timeout(PICTURE_WAIT_MS)
      );
    const file = pictures.uriOf(key);
    const picture = file ? await printer.pictureAddress(file) : null;
    return [pose.id, { name: poseName(pose, language), picture }];
  }

  async function writeSheet(): Promise<string> {
    const ids = new Set(printed.flow.items.map(({ pose_id }) => pose_id));
    const inFlow = Object.values(shown.getState().catalog.poses).filter(
      ({ id, published }) => published && ids.has(id)
    );
    const poses = Object.fromEntries(await Promise.all(inFlow.map(sheetPose)));
    const fonts = {
      regular: await printer.fontAddress(FONTS.Geologica_400Regular),
      semibold: await printer.fontAddress(FONTS.Geologica_600SemiBold),
      display: await printer.fontAddress(FONTS.Tektur_700Bold),
    };
    return flowSheet({ ...printed, poses, language, t, fonts, colors, paper });
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (output: Output) =>
      printer[output]({
        html: await writeSheet(),
        paper,
        name: fileNameOf(printed.flow.title),
      }),
    onError: () => showToast({ kind: 'problem', message: t('print.failed') }),
  });

  return { start: mutate, busy: isPending ? variables : undefined };
}
