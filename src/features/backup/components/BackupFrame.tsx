import { Header } from '@/components/common/Header';
import type { ScreenProps } from '@/components/common/Screen';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { backupStrings } from '@/strings/backup';

export function BackupFrame(props: Pick<ScreenProps, 'footer' | 'children'>) {
  return <ScrollScreen header={<Header title={backupStrings.title} />} {...props} />;
}
