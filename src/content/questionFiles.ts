import clusteringRecommendation from './questions/clustering-recommendation.json';
import dataCollection from './questions/data-collection.json';
import dataLiteracy from './questions/data-literacy.json';
import dataPreparation from './questions/data-preparation.json';
import dataProcessing from './questions/data-processing.json';
import databaseStorage from './questions/database-storage.json';
import deepLearning from './questions/deep-learning.json';
import descriptiveStatistics from './questions/descriptive-statistics.json';
import ethicsPrivacy from './questions/ethics-privacy.json';
import generativeAi from './questions/generative-ai.json';
import governance from './questions/governance.json';
import hypothesisTesting from './questions/hypothesis-testing.json';
import impactScaling from './questions/impact-scaling.json';
import infrastructureMlops from './questions/infrastructure-mlops.json';
import logicalThinking from './questions/logical-thinking.json';
import machineLearning from './questions/machine-learning.json';
import mathBasics from './questions/math-basics.json';
import modelEvaluation from './questions/model-evaluation.json';
import pocDesign from './questions/poc-design.json';
import probability from './questions/probability.json';
import problemFraming from './questions/problem-framing.json';
import programming from './questions/programming.json';
import regressionTimeSeries from './questions/regression-time-series.json';
import samplingCausality from './questions/sampling-causality.json';
import security from './questions/security.json';
import societyTrends from './questions/society-trends.json';
import sql from './questions/sql.json';
import unstructuredData from './questions/unstructured-data.json';
import visualization from './questions/visualization.json';

/** One entry per topic, in catalog order. Metro resolves static imports only. */
export const questionFiles: unknown[][] = [
  logicalThinking,
  dataLiteracy,
  ethicsPrivacy,
  generativeAi,
  mathBasics,
  descriptiveStatistics,
  probability,
  hypothesisTesting,
  samplingCausality,
  dataPreparation,
  visualization,
  regressionTimeSeries,
  modelEvaluation,
  machineLearning,
  clusteringRecommendation,
  deepLearning,
  unstructuredData,
  infrastructureMlops,
  databaseStorage,
  dataCollection,
  dataProcessing,
  sql,
  programming,
  security,
  societyTrends,
  problemFraming,
  pocDesign,
  governance,
  impactScaling,
];
