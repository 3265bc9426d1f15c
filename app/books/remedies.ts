import { choose, type Option } from '@/components/ui/dialogs';
import { counted } from '@/core/base/words';
import { redesigned } from '@/core/books/contents';
import { remediesFor, type Obstacle, type Remedy } from '@/core/books/obstacles';
import { planOf, type BookPlan } from '@/core/books/plan';

import { EXPORT_KINDS, TEMPLATES } from './names';

type Choice = Remedy | 'morePieces' | 'fewerPieces';

export const REMEDY_QUESTIONS: Record<Obstacle['kind'], string | null> = {
  empty: null,
  tooLong: 'Make it shorter',
  tooShort: 'Make it longer',
  landscape: 'Make it fit',
};

function optionFor(plan: BookPlan, remedy: Remedy): Option<Choice> {
  const { pages, length } = planOf(redesigned(plan.contents, remedy));
  const result = { value: remedy, detail: counted(pages.length, 'page') };
  if ('template' in remedy) {
    const { name, icon } = TEMPLATES[remedy.template];
    return {
      ...result,
      icon,
      label: remedy.template === 'minimal' ? `Use ${name}` : `Use the ${remedy.template}`,
    };
  }
  if ('exportAs' in remedy)
    return { ...result, icon: EXPORT_KINDS[remedy.exportAs].icon, label: `Make it a ${remedy.exportAs}` };
  if ('landscape' in remedy)
    return { ...result, icon: 'tablet-portrait-outline', label: 'Turn the pages upright' };
  const detail = `${counted(pages.length - length, 'page')} to fill in by hand`;
  return { ...result, detail, icon: 'brush-outline', label: 'Add pages for new drawings' };
}

/** Offers every way past an obstacle. Resolves with undefined if the user backs out. */
export function askForRemedy(
  plan: BookPlan,
  { kind }: Obstacle,
  hasMorePieces: boolean,
): Promise<Choice | undefined> {
  const options = remediesFor(plan).map((remedy) => optionFor(plan, remedy));
  if (kind === 'tooShort' && hasMorePieces)
    options.push({ value: 'morePieces', icon: 'add', label: 'Add more pieces' });
  if (kind === 'tooLong')
    options.push({ value: 'fewerPieces', icon: 'remove-circle-outline', label: 'Take some pieces out' });
  return choose(REMEDY_QUESTIONS[kind] ?? '', options);
}
