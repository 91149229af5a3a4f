export { PlannerTab as default } from "@/components/planner/planner-tab";
