/** Schemas of KPI values: the dashboard, team performance, the report and a correction. */
import { z } from 'zod';

import { dateSchema, decimalSchema, idSchema, requiredLongTextSchema } from './common.js';
import { kpiSummarySchema } from './kpis.js';

const bandSchema = z.enum(['green', 'amber', 'red']).meta({ id: 'KpiBand' });

const kpiResultSchema = z
  .object({
    value: z.number(),
    target: z.number().meta({ description: 'The target that applied in the period.' }),
    percent: z.number().meta({ description: 'Percent of target, rounded down.' }),
    band: bandSchema,
    isCorrected: z.boolean(),
  })
  .meta({ id: 'KpiResult' });

export const kpiPointSchema = z
  .object({
    kpiId: z.string(),
    periodStart: z.string(),
    status: z.enum(['approved', 'awaiting_review', 'not_done', 'no_report']),
    taskId: z.string().nullable(),
    result: kpiResultSchema.nullable(),
  })
  .meta({ id: 'KpiPoint', description: "One member's KPI in one period." });

const selectedDateSchema = dateSchema.optional().meta({
  description: "Selects the period that contains this date. Defaults to each KPI's latest value.",
});

const todaySchema = z.string().meta({ description: "The date in the workspace's time zone." });

export const dashboardQuerySchema = z.object({
  memberId: idSchema.optional().meta({ description: 'Defaults to the caller.' }),
  date: selectedDateSchema,
});

const kpiTrendSchema = z
  .object({ kpi: kpiSummarySchema, points: z.array(kpiPointSchema) })
  .meta({ id: 'KpiTrend' });

export const dashboardSchema = z
  .object({
    today: todaySchema,
    cards: z.array(
      kpiTrendSchema.extend({ current: kpiPointSchema }).meta({ id: 'KpiDashboardCard' }),
    ),
  })
  .meta({ id: 'KpiDashboard' });

export const teamPerformanceQuerySchema = z.object({
  jobRoleId: idSchema.optional(),
  date: selectedDateSchema,
});

const memberSchema = z.object({ id: z.string(), displayName: z.string() });

export const teamPerformanceSchema = z
  .object({
    today: todaySchema,
    stats: z.object({
      overdueCount: z.int(),
      awaitingReviewCount: z.int(),
      onTimePercent: z
        .int()
        .nullable()
        .meta({ description: 'Of the tasks due in the 7 days that end on date.' }),
    }),
    kpis: z.array(kpiSummarySchema),
    members: z.array(
      memberSchema
        .extend({ jobRoleId: z.string(), cells: z.array(kpiPointSchema) })
        .meta({ id: 'TeamPerformanceMember' }),
    ),
  })
  .meta({ id: 'TeamPerformance' });

export const reportQuerySchema = z.object({
  scope: z.enum(['member', 'team']).default('member'),
  memberId: idSchema.optional().meta({ description: 'For scope member. Defaults to the caller.' }),
  from: dateSchema.optional().meta({ description: 'Defaults to 29 days before to.' }),
  to: dateSchema.optional().meta({ description: 'Inclusive. Defaults to today.' }),
});

export const reportSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    members: z.array(memberSchema.extend({ trends: z.array(kpiTrendSchema) })),
  })
  .meta({ id: 'KpiReport' });

export const correctionSchema = z
  .object({ value: decimalSchema, reason: requiredLongTextSchema })
  .meta({ id: 'KpiCorrectionInput' });

export type KpiBand = z.output<typeof bandSchema>;
export type KpiPoint = z.output<typeof kpiPointSchema>;
export type DashboardQuery = z.output<typeof dashboardQuerySchema>;
export type KpiDashboard = z.output<typeof dashboardSchema>;
export type TeamPerformanceQuery = z.output<typeof teamPerformanceQuerySchema>;
export type TeamPerformance = z.output<typeof teamPerformanceSchema>;
export type ReportQuery = z.output<typeof reportQuerySchema>;
export type KpiReport = z.output<typeof reportSchema>;
export type CorrectionInput = z.output<typeof correctionSchema>;
