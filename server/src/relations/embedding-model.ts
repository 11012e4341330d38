/** A text embedding model. Also the injection token. */
export abstract class EmbeddingModel {
  abstract readonly name: string;

  /**
   * Returns one vector per element of `texts`, in the same order.
   * @throws ModelUnavailableError
   */
  abstract embedTexts(texts: string[], signal?: AbortSignal): Promise<number[][]>;
}
