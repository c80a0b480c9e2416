export * from './categoryIcons';
export * from './dimensions';
export * from './logo';
export * from './palettes';
export * from './screenNames';
export * from './typography';
