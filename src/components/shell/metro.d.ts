/// <reference types="expo/types/metro-require" />

declare module "*.ttf" {
  const asset: number;
  export default asset;
}
