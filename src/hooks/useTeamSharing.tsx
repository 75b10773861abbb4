import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/DialogHost';
import { getImageLayout, MAX_IMAGE_SIDE_PX } from '@/components/share-image/imageLayout';
import {
  type ImageContent,
  type RenderedImage,
  TeamsImage,
  type TeamsImageProps,
} from '@/components/share-image/TeamsImage';
import { showToast } from '@/components/Toast';
import { useBusyAction, waitForNextFrame } from '@/components/useBusyAction';
import { type DisplayTeam, formatShareText } from '@/domain/teams/displayTeams';
import { useFormatters } from '@/i18n/useFormatters';
import { useServices } from '@/services/ServicesContext';

/** The caller renders `imageView` before its `Screen`. */
export function useTeamSharing() {
  const { t } = useTranslation();
  const { formatTeamName } = useFormatters();
  const { sharing } = useServices();
  const showDialog = useDialog();
  const [imageProps, setImageProps] = useState<TeamsImageProps | null>(null);
  const reportFailure = () => showToast('error', t('share.failed'));

  const [isSharingText, shareText] = useBusyAction((teams: DisplayTeam[]) => {
    // Not awaited: on iOS the promise never settles when the user cancels inside the receiving app.
    sharing.shareText(formatShareText(teams, formatTeamName)).catch(reportFailure);
  });

  function offerText(teams: DisplayTeam[]): void {
    showDialog({
      title: t('share.tooLargeTitle'),
      message: t('share.tooLargeMessage'),
      confirmation: { label: t('share.text'), onConfirm: () => shareText(teams), isSafe: true },
    });
  }

  /** Resolves to null when the image would be too large to capture. */
  async function renderImage(content: ImageContent): Promise<RenderedImage | null> {
    const imageLayout = getImageLayout(content.teams);
    if (!imageLayout) return null;
    const image = await new Promise<RenderedImage>((onRender) =>
      setImageProps({ ...content, imageLayout, onRender }),
    );
    // The layout event arrives before the native views are mounted.
    await waitForNextFrame();
    return image.heightPx <= MAX_IMAGE_SIDE_PX ? image : null;
  }

  const [isSharingImage, shareImage] = useBusyAction(async (content: ImageContent) => {
    const image = await renderImage(content);
    if (image) await sharing.shareImage('evensides-teams.png', image.view).catch(reportFailure);
    else offerText(content.teams);
    setImageProps(null);
  });

  const imageView = imageProps && <TeamsImage {...imageProps} />;
  return {
    shareText,
    isSharingText,
    shareImage,
    isSharingImage,
    /** Identifies the split whose image is being shared. */
    imageTimestamp: imageProps?.timestamp,
    imageView,
  };
}
