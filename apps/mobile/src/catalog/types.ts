import type { FigureAnimation } from '@repless/figure';
import type { Exercise } from '@/domain/exercise';

export type CatalogExercise = Exercise & { animation: FigureAnimation };
