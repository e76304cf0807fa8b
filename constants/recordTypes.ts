import type { RecordType } from "@/types/records";

export const RECORD_TYPES: readonly RecordType[] = ["quote", "tag", "reflection", "interpretation"];
