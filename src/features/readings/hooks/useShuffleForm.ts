import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ShuffleSettings } from '@/domain/entities/AppSettings';
import { parseSeed } from '@/domain/shuffle/parseSeed';
import { MAX_PASSES, MIN_PASSES } from '@/domain/shuffle/shuffleDeck';
import { shuffleStrings } from '@/strings/readings';

const shuffleFormSchema = z
  .object({
    passes: z.int().min(MIN_PASSES).max(MAX_PASSES),
    cut: z.boolean(),
    seedMode: z.enum(['auto', 'fixed']),
    seedText: z.string(),
  })
  .refine(({ seedMode, seedText }) => seedMode === 'auto' || parseSeed(seedText) !== null, {
    path: ['seedText'],
    error: shuffleStrings.seedError,
  })
  .transform(({ passes, cut, seedMode, seedText }): ShuffleSettings => ({
    passes,
    cut,
    fixedSeed: seedMode === 'fixed' ? parseSeed(seedText) : null,
  }));

export type ShuffleForm = ReturnType<typeof useShuffleForm>;

export function useShuffleForm({ passes, cut, fixedSeed }: ShuffleSettings) {
  return useForm<z.input<typeof shuffleFormSchema>, unknown, ShuffleSettings>({
    resolver: zodResolver(shuffleFormSchema),
    mode: 'onChange',
    defaultValues: {
      passes,
      cut,
      seedMode: fixedSeed === null ? 'auto' : 'fixed',
      seedText: String(fixedSeed ?? ''),
    },
  });
}
