import { createStore, useStore } from 'zustand';

/** How the user is looking at a pose. Its page and its full-screen photos share it. */
interface PoseView {
  page: number;
  mirrored: boolean;
}

const FIRST_VIEW: PoseView = { page: 0, mirrored: false };

const views = createStore<Record<string, PoseView | undefined>>(() => ({}));

export function usePoseView(
  poseId: string
): [PoseView, (change: Partial<PoseView>) => void] {
  return [
    useStore(views, (all) => all[poseId] ?? FIRST_VIEW),
    (change) =>
      views.setState((all) => ({
        [poseId]: { ...FIRST_VIEW, ...all[poseId], ...change },
      })),
  ];
}

export function forgetPoseView(poseId: string): void {
  views.setState({ [poseId]: undefined });
}
