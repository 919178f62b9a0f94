import { SURVEILLANCE_CATEGORIES, type Classification } from '../../types/threats';

/** For a source that has names but no categories. Surveillance needs a discreet notification. */
export function applyNamedCategory(classification: Classification): Classification {
  const detectionName = classification.detectionName.toLowerCase();
  const category = SURVEILLANCE_CATEGORIES.find(candidate => detectionName.includes(candidate));
  return category ? { ...classification, category } : classification;
}
