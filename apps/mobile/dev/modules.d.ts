declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}

declare module 'expo-sqlite/localStorage/install';
