import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAddManifestPackages } from '../../../hooks/manifests';
import { getErrorMessage } from '../../../services/apiError';
import { formatCount } from '../../../utils/format';

/**
 * @typedef {object} Scan
 * @property {number} id
 * @property {string} barcode
 * @property {'pending' | 'added' | 'duplicate' | 'refused'} outcome
 * @property {string} message
 */

function describeResult({ updatedIds, failures }) {
  const addedText = `Added ${formatCount(updatedIds.length, 'box', 'boxes')}`;
  if (failures.length > 0) {
    // One tracking number can have several boxes, of which only some are refused.
    const prefix = updatedIds.length > 0 ? `${addedText}, refused ${failures.length}. ` : '';
    return { outcome: 'refused', message: prefix + failures[0].message };
  }
  return updatedIds.length > 0
    ? { outcome: 'added', message: addedText }
    : { outcome: 'duplicate', message: 'Already on this manifest' };
}

const describeError = (error) => ({ outcome: 'refused', message: getErrorMessage(error) });

function announceOutcome({ outcome, message }) {
  const feedbackTypes = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(outcome === 'refused' ? feedbackTypes.Error : feedbackTypes.Success);
  AccessibilityInfo.announceForAccessibility(message);
}

/**
 * Adds scanned packages to a manifest. A scan does not wait for the previous one's response.
 * @returns {{ scans: Scan[], addBarcode: (barcode: string) => Promise<void> }} Newest scan first.
 */
export function useManifestScans(manifestId) {
  const addition = useAddManifestPackages(manifestId);
  const [scans, setScans] = useState([]);
  const scanCountRef = useRef(0);

  async function addBarcode(barcode) {
    scanCountRef.current += 1;
    const id = scanCountRef.current;
    setScans((current) => [{ id, barcode, outcome: 'pending', message: 'Adding…' }, ...current]);

    const result = await addition
      .mutateAsync({ trackingNumber: barcode })
      .then(describeResult, describeError);
    announceOutcome(result);
    setScans((current) => current.map((scan) => (scan.id === id ? { ...scan, ...result } : scan)));
  }

  return { scans, addBarcode };
}
