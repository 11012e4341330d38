import { z } from 'zod';

export const topicSchema = z
  .object({ id: z.string(), label: z.string(), icon: z.string().describe('An Ionicons glyph name.') })
  .meta({ id: 'Topic' });

export const affectedGroupSchema = z
  .object({ id: z.string(), label: z.string() })
  .meta({ id: 'AffectedGroup' });

/** Phones store these ids as followed topics, so an id must never change. */
export const TOPICS = [
  { id: 'trade', label: 'Trade', icon: 'boat-outline' },
  { id: 'economy', label: 'Economy', icon: 'trending-up-outline' },
  { id: 'labor', label: 'Labor', icon: 'hammer-outline' },
  { id: 'immigration', label: 'Immigration', icon: 'id-card-outline' },
  { id: 'defense', label: 'Defense', icon: 'shield-outline' },
  { id: 'foreign-policy', label: 'Foreign policy', icon: 'earth-outline' },
  { id: 'justice', label: 'Justice', icon: 'finger-print-outline' },
  { id: 'civil-rights', label: 'Civil rights', icon: 'people-outline' },
  { id: 'health', label: 'Health', icon: 'medkit-outline' },
  { id: 'education', label: 'Education', icon: 'school-outline' },
  { id: 'energy', label: 'Energy', icon: 'flash-outline' },
  { id: 'environment', label: 'Environment', icon: 'leaf-outline' },
  { id: 'technology', label: 'Technology', icon: 'hardware-chip-outline' },
  { id: 'infrastructure', label: 'Infrastructure', icon: 'construct-outline' },
  { id: 'agriculture', label: 'Agriculture', icon: 'nutrition-outline' },
  { id: 'government', label: 'Government', icon: 'business-outline' },
  { id: 'culture', label: 'Culture', icon: 'color-palette-outline' },
] as const;

export const AFFECTED_GROUPS = [
  { id: 'federal-employees', label: 'Federal employees' },
  { id: 'federal-contractors', label: 'Federal contractors' },
  { id: 'military-families', label: 'Military families' },
  { id: 'veterans', label: 'Veterans' },
  { id: 'immigrants', label: 'Immigrants' },
  { id: 'students', label: 'Students' },
  { id: 'workers', label: 'Workers' },
  { id: 'consumers', label: 'Consumers' },
  { id: 'patients', label: 'Patients' },
  { id: 'seniors', label: 'Seniors' },
  { id: 'families-and-children', label: 'Families and children' },
  { id: 'people-with-disabilities', label: 'People with disabilities' },
  { id: 'small-businesses', label: 'Small businesses' },
  { id: 'large-businesses', label: 'Large businesses' },
  { id: 'importers-and-exporters', label: 'Importers and exporters' },
  { id: 'farmers-and-ranchers', label: 'Farmers and ranchers' },
  { id: 'tribal-nations', label: 'Tribal nations' },
  { id: 'state-and-local-governments', label: 'State and local governments' },
] as const;

export const topicIdSchema = z.enum(TOPICS.map((topic) => topic.id));
export const affectedGroupIdSchema = z.enum(AFFECTED_GROUPS.map((group) => group.id));

export type TopicId = z.infer<typeof topicIdSchema>;
export type AffectedGroupId = z.infer<typeof affectedGroupIdSchema>;
