import type { Tone } from '@/components/ui/tone';
import type { Claim } from '@/lib/catalog/catalog-types';

export const CERTAINTY_APPEARANCES: Record<Claim['certainty'], { label: string; tone: Tone; description: string }> = {
  established: { label: '定説', tone: 'positive', description: '記録や現状から確かめられること' },
  likely: { label: '有力', tone: 'positive', description: '確かめきれないものの、そう考えられていること' },
  disputed: { label: '諸説あり', tone: 'caution', description: '資料によって説が分かれること' },
  tradition: { label: '伝承', tone: 'neutral', description: '社伝や言い伝えとして語られること' },
};
