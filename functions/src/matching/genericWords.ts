export * from '@corklight/core/names/genericWords';
