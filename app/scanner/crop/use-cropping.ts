import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useStore } from 'zustand';

import { toast } from '@/components/ui/toast';
import { useAction } from '@/components/use-action';
import { cropOf, type Crop, type Recipe } from '@/core/base/recipe';
import { createCropping, type Cropping } from '@/core/scanning/cropping';
import { usePegline } from '@/hooks/pegline';

interface Editing {
  cropping: Cropping;
  recipe: Recipe;
  auto: { checked: boolean; busy: boolean; onPress(): void };
}

/** The corner editor's unsaved recipe. */
export function useCropping(start: Recipe, found: Crop[] | undefined): Editing {
  const pegline = usePegline();
  const search = useAction();
  const [cropping] = useState(() => createCropping(pegline, start, found));
  const state = useStore(cropping.state);
  const cropToSheet = async (): Promise<void> => {
    if (!(await cropping.cropToSheet()))
      toast('No sheet was found in this photo. Drag the corners to crop it.', { tone: 'info' });
  };
  return {
    cropping,
    recipe: state.recipe,
    auto: {
      checked: !!state.found?.some((crop) => isEqual(crop, cropOf(state.recipe))),
      busy: search.busy && !state.found,
      onPress: () => search.run(cropToSheet),
    },
  };
}
