export const MODEL_CONFIG_URL_PATH = '/model-host/config.json';
export const MODEL_FILE_URL_PATH = '/model-host/model.gguf';
