import { Banner, type BannerProps } from './Banner';

/** `body` says what being offline means for this screen or dialog. */
export function OfflineBanner(props: Pick<BannerProps, 'body' | 'style'>) {
  return <Banner tone="warning" icon="cloud-off" title="You’re offline" {...props} />;
}
