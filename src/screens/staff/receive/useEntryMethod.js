import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

const STORAGE_KEY = 'receive.entryMethod';

/**
 * Prepares for the next tracking number to arrive as the previous one did, also when the screen is
 * reopened. The camera needs the space of the keyboard, whereas a hardware scanner needs a focused field.
 * @param {import('react-hook-form').UseFormReturn} form
 * @returns {(entryMethod: 'camera' | 'keyboard') => void} Call it after each receipt.
 */
export function useEntryMethod({ getValues, setFocus }) {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      AsyncStorage.getItem(STORAGE_KEY).then((entryMethod) => {
        const isAwaitingBox = navigation.isFocused() && getValues('trackingNumber') === '';
        if (entryMethod === 'keyboard' && isAwaitingBox) setFocus('trackingNumber');
      });
    }, [navigation, getValues, setFocus]),
  );

  return function prepareNextEntry(entryMethod) {
    AsyncStorage.setItem(STORAGE_KEY, entryMethod);
    if (entryMethod === 'camera') Keyboard.dismiss();
    else setFocus('trackingNumber');
  };
}
