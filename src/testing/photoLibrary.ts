/** What the stand-in for expo-media-library holds. `answer` is the reply to the system's question. */
export const photoLibrary = { assets: [], permission: {}, answer: {} };

class Query {
  assets = photoLibrary.assets;
  keep(holds) {
    this.assets = this.assets.filter(holds);
    return this;
  }
  eq = (field, value) => this.keep((asset) => asset[field] === value);
  gte = (field, value) => this.keep((asset) => asset[field] !== null && asset[field] >= value);
  lte = (field, value) => this.keep((asset) => asset[field] !== null && asset[field] <= value);
  exeForMetadata = async () => this.assets;
}

export const mediaLibraryStandIn = {
  ...jest.requireActual('../../node_modules/expo-media-library/build/next/types'),
  Query,
  getPermissionsAsync: async () => photoLibrary.permission,
  requestPermissionsAsync: async () => (photoLibrary.permission = photoLibrary.answer),
};
