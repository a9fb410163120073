import type { ReactElement } from 'react';
import { ProseSection } from '@/components/ui/prose-section';
import { ScreenScrollView } from '@/components/ui/screen-layout';
import { PRIVACY_NOTICE } from '@/lib/privacy-notice';

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenScrollView>
      {PRIVACY_NOTICE.map((section) => (
        <ProseSection key={section.title} {...section} />
      ))}
    </ScreenScrollView>
  );
}
