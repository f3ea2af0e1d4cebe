import document from '../server/openapi.json';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  maxItems?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  tags: string[];
  parameters: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  'x-access': 'public' | 'user' | 'member' | 'finance' | 'admin';
}

export const SCHEMAS = document.components.schemas as Record<string, object> as Record<
  string,
  JsonSchema
>;

export const OPERATIONS = Object.entries<Record<string, object>>(document.paths).flatMap(
  ([path, methods]) =>
    Object.entries(methods).map(
      ([method, operation]) =>
        ({
          path,
          method: method.toUpperCase(),
          tags: [],
          parameters: [],
          ...operation,
        }) as object as Operation,
    ),
);
