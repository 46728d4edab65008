import plan, { type PlanTask } from '@halfpast/server/planner/threads/plan.task'

/** The planner's task, except that a journey from "Nowhere" ends its thread. */
export default (task: PlanTask) =>
  task.query.origin.name === 'Nowhere' ? process.exit(1) : plan(task)
