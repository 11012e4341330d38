import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type AffectedGroup = Schemas['AffectedGroup'];
export type CitedKeyDate = Schemas['CitedKeyDate'];
export type CitedStatement = Schemas['CitedStatement'];
export type ImpactScore = Schemas['ImpactScore'];
export type KeyDate = Schemas['KeyDate'];
export type LegalStatus = Schemas['LegalStatus'];
export type Order = Schemas['Order'];
export type OrderDetail = Schemas['OrderDetail'];
export type OrderPage = Schemas['OrderPage'];
export type Paragraph = Schemas['Paragraph'];
export type PushRegistration = Schemas['PushRegistration'];
export type Relation = Schemas['Relation'];
export type SourceSpan = Schemas['SourceSpan'];
export type Topic = Schemas['Topic'];
