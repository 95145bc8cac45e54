/** The KPI report as CSV and as chart data. */
import { describe, expect, it } from 'vitest';

import { createTestKpi, runKpiJob } from '../support/kpis.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const HEADER_LINE = '\uFEFFMember,KPI,Period,Value,Unit,Target,Percent\r\n';

describe('GET /kpi-report', () => {
  it('keeps text intact, a formula as text and a negative number as a number', async () => {
    const { admin, employee, colleague, approveValue } = await createTestKpi(server, {
      name: 'Temp, "cold" °C',
      unit: '°C',
    });
    await admin.api
      .patch(`/members/${employee.id}`)
      .send({ displayName: 'Zoë Müller' })
      .expect(200);
    await admin.api.patch(`/members/${colleague.id}`).send({ displayName: '=1+1' }).expect(200);
    await approveValue(40);
    await approveValue(-5.5, colleague);

    const response = await admin.api
      .get('/kpi-report?scope=team')
      .expect('Content-Type', 'text/csv; charset=utf-8');
    expect(response.text).toBe(
      HEADER_LINE +
        `'=1+1,"Temp, ""cold"" °C",2027-03-01,-5.5,°C,50,0\r\n` +
        `Zoë Müller,"Temp, ""cold"" °C",2027-03-01,40,°C,50,80\r\n`,
    );
  });

  it('includes a period that overlaps the range, also of an archived KPI', async () => {
    const { employee, approveValue, updateKpi } = await createTestKpi(server, {
      period: 'monthly',
    });
    await approveValue(40);
    await updateKpi({ isArchived: true }).expect(200);

    await employee.api
      .get('/kpi-report?from=2027-03-15&to=2027-03-16')
      .expect(200, /2027-03-01,40/);
    await employee.api.get('/kpi-report?from=2027-04-01&to=2027-04-30').expect(200, HEADER_LINE);
  });

  it("does not reveal a colleague's values", async () => {
    const { employee, colleague, approveValue } = await createTestKpi(server);
    await approveValue(40);
    await colleague.api.get(`/kpi-report?memberId=${employee.id}`).expect(404);
    await colleague.api.get('/kpi-report?scope=team').expect(200, HEADER_LINE);
  });
});

describe('GET /kpi-report/charts', () => {
  it("has a point for every period since the member's first task", async () => {
    const { employee, approveValue } = await createTestKpi(server);
    await runKpiJob(server, '2027-03-02T00:00:00Z');
    await approveValue(40);
    const { body } = await employee.api.get('/kpi-report/charts?from=2027-02-01').expect(200);
    const expectedPoints = [
      { periodStart: '2027-03-01', status: 'no_report', result: null },
      { periodStart: '2027-03-02', result: { value: 40 } },
    ];
    expect(body.members).toMatchObject([{ id: employee.id, trends: [{ points: expectedPoints }] }]);
  });

  it('is empty for a range that ends before the KPI was created', async () => {
    const { employee } = await createTestKpi(server);
    const { body } = await employee.api.get('/kpi-report/charts?to=2027-02-28').expect(200);
    expect(body.members).toEqual([]);
  });

  it.each([
    ['from=2020-01-01', 'REPORT_TOO_LARGE'],
    ['from=2027-03-02&to=2027-03-01', 'VALIDATION_FAILED'],
  ])('returns 422 for %s', async (query, expectedCode) => {
    const { employee } = await createTestKpi(server);
    const { body } = await employee.api.get(`/kpi-report/charts?${query}`).expect(422);
    expect(body.error.code).toBe(expectedCode);
  });
});
