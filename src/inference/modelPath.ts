/** The verified model file, relative to the data directory. */
export const MODEL_FILE_PATH = 'model/model.gguf';
