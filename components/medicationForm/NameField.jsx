import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import TextField from '@/components/fields/TextField';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { searchCatalog } from '@/lib/catalog';
import { normalizeText } from '@/lib/text';

/** The free-text name, with catalog suggestions that fill in the active ingredients. */
export default function NameField() {
	const { t } = useTranslation();
	const { setValue } = useFormContext();
	const ingredient = useWatch({ name: 'ingredient' });
	const [suggestions, setSuggestions] = useState([]);

	function lookUpName(name) {
		const products = searchCatalog(name);
		const exactMatches = products.filter(
			(product) => normalizeText(product.name) === normalizeText(name),
		);
		setValue('ingredient', exactMatches.length === 1 ? exactMatches[0].ingredient : '');
		setSuggestions(products);
	}

	function selectProduct(product) {
		setValue('name', product.name, { shouldDirty: true, shouldValidate: true });
		setValue('ingredient', product.ingredient);
		setSuggestions([]);
		Keyboard.dismiss();
	}

	return (
		<View className="gap-1.5">
			<TextField
				name="name"
				label={t('medications.form.name')}
				placeholder={t('medications.form.namePlaceholder')}
				hint={ingredient && t('medications.form.ingredientHint', { ingredient })}
				autoCorrect={false}
				onChangeText={lookUpName}
				onEndEditing={() => setSuggestions([])}
			/>
			{suggestions.length > 0 && (
				<RowGroup>
					{suggestions.map((product) => (
						<Pressable
							key={`${product.name} ${product.ingredient}`}
							role="button"
							aria-label={`${product.name}, ${product.ingredient}`}
							onPress={() => selectProduct(product)}
							className="min-h-12 px-4 py-2 active:opacity-60"
						>
							<Text variant="label" tone="tint">
								{product.name}
							</Text>
							<Text variant="caption" tone="muted" numberOfLines={2}>
								{product.ingredient}
							</Text>
						</Pressable>
					))}
				</RowGroup>
			)}
		</View>
	);
}
