import { type Phone, startMaterials } from '@field-service/client';
import { router } from 'expo-router';

export async function openMaterials(phone: Phone, outletId: string, jobId: string | null): Promise<void> {
  router.navigate(`/materials/${await startMaterials(phone, outletId, jobId)}`);
}
