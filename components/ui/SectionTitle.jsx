import Text from '@/components/ui/Text';

export default function SectionTitle({ children }) {
	return (
		<Text role="heading" variant="heading" className="pt-3">
			{children}
		</Text>
	);
}
